<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="@color/felt_dark"
        android:startColor="@color/felt_light" />
</shape>
