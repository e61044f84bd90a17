<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:width="80dp" android:height="80dp" android:gravity="center">
        <shape>
            <solid android:color="@color/primary" />
            <corners android:radius="20dp" />
        </shape>
    </item>
    <item
        android:width="120dp"
        android:height="120dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
